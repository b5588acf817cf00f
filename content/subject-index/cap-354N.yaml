chapter:
  en: Construction Waste Disposal Charging Scheme; C&D waste charges; dumping fee; chit system
  zh: 廢物處置(建築廢物處置收費)規例; 建築廢物收費計劃; 泥頭費; 建築垃圾
provisions:
  s2:
    en: meaning of construction waste; meaning of inert construction waste; meaning of prescribed facility; meaning of billing account
    zh: 建築廢物定義; 惰性建築廢物定義; 訂明設施定義; 繳費帳戶定義
  s3:
    en: conditions for dumping construction waste; need account and chit; load rejected; renovation debris
    zh: 傾倒建築廢物條件; 要有帳戶及載運入帳票; 泥頭飛; 被拒收; 裝修泥頭
  s4:
    en: load inspection at facility; whether chargeable
    zh: 設施檢查廢物; 決定是否收費
  s5:
    en: open waste billing account; application form
    zh: 開立建築廢物繳費帳戶; 申請泥頭戶口
  s6:
    en: billing account approved or rejected; account conditions; report changes
    zh: 繳費帳戶批核或拒絕; 使用條件; 資料變更
  s7:
    en: exemption account; contracts awarded before scheme
    zh: 豁免繳費帳戶; 計劃實施前合約
  s8:
    en: exemption account approval; misuse and revocation
    zh: 豁免帳戶批核; 濫用及撤銷
  s9:
    en: main contractor must open billing account; $1 million contract; 21 days after award; one account per contract; fine
    zh: 大判須開繳費帳戶; 一百萬元或以上合約; 批出合約後21日; 專用帳戶; 總承包商罰款
  s10:
    en: waste account deposit; refund; top up
    zh: 泥頭帳戶按金; 退還按金; 加按金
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
    en: landfill charge liability; mixed waste load; transfer station
    zh: 堆填費由誰繳付; 混合廢物; 廢物轉運站
  s15:
    en: sorting charge liability
    zh: 篩選分類費繳付
  s16:
    en: public fill charge liability; barge loads
    zh: 公眾填料費繳付; 船運計費
  s17:
    en: how waste is weighed; weighbridge; driver skips weighing
    zh: 廢物重量點計; 過磅; 冇上磅
  s18:
    en: waste bill due in 45 days; 5% late surcharge
    zh: 處置費45日內繳付; 遲交附加費百分之五
  s19:
    en: waste account suspended or revoked; unpaid charges; reinstate
    zh: 欠費暫停或撤銷帳戶; 恢復泥頭戶口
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
    en: landfill fee per tonne; how much to dump at landfill; landfill locations
    zh: 堆填區每公噸收費; 倒堆填區幾錢; 堆填區地點
  sch2:
    en: outlying island transfer station fee; locations
    zh: 離島廢物轉運站收費; 地點
  sch3:
    en: sorting facility fee per tonne; locations
    zh: 篩選分類設施每公噸收費; 地點
  sch4:
    en: public fill fee per tonne; fill bank; barging point locations
    zh: 公眾填料每公噸收費; 填料庫; 公眾卸泥區; 躉船轉運站
  sch5:
    en: what is inert waste; concrete rubble soil brick asphalt bentonite
    zh: 乜嘢係惰性廢物; 石屎泥石磚瓦瀝青膨潤土
  sch6:
    en: which facility takes which waste; inert content rules
    zh: 邊種泥頭倒去邊; 惰性成分要求
  sch6_s1:
    en: landfill accepts up to 50% inert
    zh: 堆填區惰性廢物不多於一半
  sch6_s2:
    en: transfer station takes any inert content
    zh: 轉運站不限惰性成分
  sch6_s3:
    en: sorting facility needs over 50% inert
    zh: 篩選分類設施惰性廢物須過半
  sch6_s4:
    en: public fill must be 100% inert; no timber or rubbish
    zh: 公眾填料須全屬惰性; 不可混雜木板垃圾
