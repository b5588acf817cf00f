chapter:
  en: Construction Waste Disposal Charging Scheme; C&D waste charges; dumping fee; chit system
  zh: 廢物處置(建築廢物處置收費)規例; 建築廢物收費計劃; 泥頭費; 建築垃圾
provisions:
  s2:
    en: meaning of construction waste; meaning of inert construction waste; meaning of prescribed facility; meaning of billing account
    zh: 建築廢物定義; 惰性建築廢物定義; 訂明設施定義; 繳費帳戶定義
  s3:
    en: conditions for dumping construction waste; need account and chit; load rejected; renovation debris; can I tip without an account; why was truck turned away; wrong facility
    zh: 傾倒建築廢物條件; 要有帳戶及載運入帳票; 泥頭飛; 被拒收; 裝修泥頭; 冇戶口可唔可以倒泥頭; 建築垃圾消納; 惰性成分不符
  s4:
    en: load inspection at facility; whether chargeable
    zh: 設施檢查廢物; 決定是否收費
  s5:
    en: open waste billing account; application form; register for chits; how to pay for dumping; supporting documents
    zh: 開立建築廢物繳費帳戶; 申請泥頭戶口; 點攞泥頭飛; 建築垃圾開戶; 書面申請文件
  s6:
    en: billing account approved or rejected; account conditions; report changes; why account refused; unpaid old account; deposit condition
    zh: 繳費帳戶批核或拒絕; 使用條件; 資料變更; 開戶唔批; 舊戶口欠費; 須交按金
  s7:
    en: exemption account; contracts awarded before scheme
    zh: 豁免繳費帳戶; 計劃實施前合約
  s8:
    en: exemption account approval; misuse and revocation
    zh: 豁免帳戶批核; 濫用及撤銷
  s9:
    en: main contractor must open billing account; $1 million contract; 21 days after award; one account per contract; fine; when to apply for chit account; contract value threshold; use account for another site
    zh: 大判須開繳費帳戶; 一百萬元或以上合約; 批出合約後21日; 專用帳戶; 總承包商罰款; 中標後幾耐開戶; 工程額幾多要開; 戶口可否用於其他地盤
  s10:
    en: waste account deposit; refund; top up; get security money back; close account; no interest
    zh: 泥頭帳戶按金; 退還按金; 加按金; 取消戶口攞返錢; 押金無利息; 抵扣欠費
  s11:
    en: apply for barge approval; deliver fill by vessel
    zh: 申請躉船運泥; 船隻運往公眾填料設施
  s12:
    en: barge approval decision; maximum load
    zh: 躉船批核; 最高載重量
  s13:
    en: pay waste charges through account; no cash
    zh: 須經帳戶繳付處置費; 不收現金
  s14:
    en: landfill charge liability; mixed waste load; transfer station; who pays tipping fee; rubbish mixed with debris
    zh: 堆填費由誰繳付; 混合廢物; 廢物轉運站; 填埋費; 撈埋垃圾全車當建築廢物
  s15:
    en: sorting charge liability
    zh: 篩選分類費繳付
  s16:
    en: public fill charge liability; barge loads
    zh: 公眾填料費繳付; 船運計費
  s17:
    en: how waste is weighed; weighbridge; driver skips weighing; net load weight; missed weigh-out charged on gross
    zh: 廢物重量點計; 過磅; 冇上磅; 入磅出磅差額; 漏過磅按車輛總重收費; 地磅稱重
  s18:
    en: waste bill due in 45 days; 5% late surcharge; payment deadline for dumping invoice; overdue penalty
    zh: 處置費45日內繳付; 遲交附加費百分之五; 泥頭單幾時要交; 滯納金; 再14日內繳清
  s19:
    en: waste account suspended or revoked; unpaid charges; reinstate; chits stopped; account frozen; final demand 14 days
    zh: 欠費暫停或撤銷帳戶; 恢復泥頭戶口; 戶口被停; 最後繳費通知14日; 欠款凍結
  s21:
    en: serving waste charge notices
    zh: 收費通知送達方式
  s22:
    en: false information on waste account; penalty
    zh: 繳費帳戶虛報資料; 罰款
  s25:
    en: revising waste charges; above cost
    zh: 調整處置收費; 加價
  sch1:
    en: landfill fee per tonne; how much to dump at landfill; landfill locations; tipping cost $200; non-inert waste price; WENT SENT NENT
    zh: 堆填區每公噸收費; 倒堆填區幾錢; 堆填區地點; 垃圾填埋一噸多少錢; 每噸200元; 屯門將軍澳打鼓嶺
  sch2:
    en: outlying island transfer station fee; locations; Cheung Chau Lamma Mui Wo debris; $20 per 0.1 tonne
    zh: 離島廢物轉運站收費; 地點; 長洲南丫島梅窩倒泥頭; 每0.1噸20元
  sch3:
    en: sorting facility fee per tonne; locations; mixed debris cost $175; Tuen Mun or Tseung Kwan O
    zh: 篩選分類設施每公噸收費; 地點; 混合泥頭幾錢一噸; 分揀175元; 屯門將軍澳
  sch4:
    en: public fill fee per tonne; fill bank; barging point locations; soil and rock disposal cost $71; inert waste price
    zh: 公眾填料每公噸收費; 填料庫; 公眾卸泥區; 躉船轉運站; 倒泥幾錢一噸; 渣土71元; 屯門將軍澳柴灣
  sch5:
    en: what is inert waste; concrete rubble soil brick asphalt bentonite; which materials count as public fill; rock sand tiles
    zh: 乜嘢係惰性廢物; 石屎泥石磚瓦瀝青膨潤土; 邊啲料可以去填料庫; 混凝土塊沙石; 渣土種類
  sch6:
    en: which facility takes which waste; inert content rules
    zh: 邊種泥頭倒去邊; 惰性成分要求
  sch6_s1:
    en: landfill accepts up to 50% inert; too much concrete for landfill; maximum rubble share
    zh: 堆填區惰性廢物不多於一半; 石屎太多堆填區唔收; 按重量五成
  sch6_s2:
    en: transfer station takes any inert content
    zh: 轉運站不限惰性成分
  sch6_s3:
    en: sorting facility needs over 50% inert; mixed load destination; minimum rubble share
    zh: 篩選分類設施惰性廢物須過半; 混合廢料送去邊; 按重量多於五成
  sch6_s4:
    en: public fill must be 100% inert; no timber or rubbish; clean soil and rock only; fill bank rejects mixed load
    zh: 公眾填料須全屬惰性; 不可混雜木板垃圾; 填料庫只收淨泥石; 有雜物被拒收
