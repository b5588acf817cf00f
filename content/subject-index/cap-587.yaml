chapter:
  en: Construction Industry Council Ordinance; CIC; construction industry levy; CIC levy
  zh: 建造業議會條例; 建造業議會; 建造業徵款; 議會徵費
provisions:
  s2:
    en: meaning of contractor; meaning of employer; meaning of authorized person; meaning of term contract; meaning of construction contract
    zh: 承建商定義; 聘用人定義; 獲授權人定義; 固定期合約定義; 建造合約定義
  s3:
    en: CIC levy on government projects; Government bound
    zh: 政府工程徵款; 約束政府
  s4:
    en: what is the CIC; statutory body; legal status
    zh: 建造業議會設立; 法定機構; 法律地位
  s5:
    en: what CIC does; advise Government; codes of conduct; registration schemes
    zh: 議會職能; 向政府提意見; 操守守則; 註冊計劃
  s6:
    en: CIC training courses; trade tests; training centres; job placement
    zh: 議會訓練課程; 工藝測試; 訓練中心; 就業安排
  s7:
    en: CIC powers; contracts and property; charge fees
    zh: 議會權力; 合約財產; 收費
  s9:
    en: CIC membership; who sits on Council; chairperson
    zh: 議會成員組成; 業界代表; 主席
  s21:
    en: where levy money goes; CIC funds
    zh: 徵款去向; 議會資金
  s29:
    en: Construction Industry Training Board; CITB
    zh: 建造業訓練委員會; 培訓
  s31:
    en: meaning of notice of payment; meaning of notice of completion
    zh: 付款通知定義; 竣工通知定義
  s32:
    en: construction industry levy; which projects pay; small works below threshold; public and private; training levy; is my project liable; CIC charge
    zh: 建造業徵款; 哪些工程要交; 低於門檻免交; 公私營工程; 建造業徵費; 工程使唔使交徵款; 訓練稅
  s33:
    en: who pays CIC levy; contractor or client; notice of assessment; developer or builder pays; liable party; written demand
    zh: 邊個交徵款; 承建商定業主; 評估通知; 徵費由誰承擔; 大判交; 收到通知才須繳
  s34:
    en: notify CIC of commencement; Form 1; 14 days; contractor and AP; estimated value; report new project for levy; start of works deadline; below threshold no notice
    zh: 向議會申報開工; 表格1; 14天內; 承建商及獲授權人; 估計總價值; 開工幾耐要報CIC; 徵款申報; 低於門檻免報
  s35:
    en: notice of payment to CIC; Form 2; 14 days after interim payment; term contract monthly; report money received; each payment certificate; levy return
    zh: 付款通知; 表格2; 收糧後14天; 定期合約按月申報; 每期糧要唔要報; 收到工程款申報; 徵款
  s36:
    en: notice of completion to CIC; Form 3; 14 days; each stage; tell CIC job finished; contractor and AP; levy final value
    zh: 竣工通知; 表格3; 完工14天內; 分階段; 完工報CIC; 承建商及獲授權人; 徵款申報
  s37:
    en: how levy is assessed; provisional and final assessment; interim payments
    zh: 徵款如何評估; 臨時及最終評估; 中期付款
  s38:
    en: defer levy assessment; term contract
    zh: 押後評估徵款; 固定期合約
  s39:
    en: levy on stage of works; phased project
    zh: 分階段工程徵款; 部分工程
  s40:
    en: levy assessed without notice; additional assessment; undercharged
    zh: 沒有申報仍可評估; 補加評估; 少收徵款
  s41:
    en: levy surcharge; failure to notify; twice the levy; forgot to report payment; double levy; reasonable excuse
    zh: 徵款附加費; 漏報; 最高兩倍; 唔記得申報; 加倍罰; 合理辯解
  s42:
    en: time limit for levy assessment on term contract; 2 years
    zh: 固定期合約評估時限; 兩年
  s43:
    en: time limit for surcharge on term contract; 2 years
    zh: 固定期合約附加費時限; 兩年
  s44:
    en: how far back CIC can assess levy; 2 years after completion
    zh: 追溯評估徵款時限; 完工後兩年
  s45:
    en: surcharge time limit; 2 years after completion
    zh: 附加費時限; 完工後兩年
  s46:
    en: levy payment deadline; late payment penalty 5%; further penalty after 3 months; overdue levy; when to pay demand; extra charge
    zh: 繳付徵款期限; 遲交罰款百分之5; 3個月後再罰; 徵款幾時要交; 滯納金; 逾期未付
  s47:
    en: unpaid levy; civil debt; District Court
    zh: 拖欠徵款; 民事債項; 區域法院追討
  s48:
    en: pay levy despite objection; pay first
    zh: 反對仍須先交徵款; 先繳後議
  s49:
    en: levy refund; waiver; overpaid; get levy back; paid twice; special circumstances
    zh: 退還徵款; 寬免; 多繳; 交多咗可唔可以退; 重複繳付; 特殊情況減免
  s50:
    en: home renovation levy exemption; flat decoration; domestic unit; does flat refurbishment pay levy; owner occupier; residential repair
    zh: 家居裝修免徵款; 住用單位; 維修翻新; 屋企裝修使唔使交; 自住單位; 住宅改建
  s51:
    en: works excluded from levy; gazetted order
    zh: 豁除徵款工程; 憲報命令
  s52:
    en: value of works for levy; contract sum; open market value; what sum is levy based on; no contract; undervalued price
    zh: 徵款工程價值計算; 合約金額; 市場價值; 徵費計算基數; 冇合約; 作價偏低
  s53:
    en: total value of works; aggregate works orders; stages added together; splitting contract into phases; threshold calculation; term contract total
    zh: 工程總價值; 施工通知合計; 各階段總和; 分期工程點計門檻; 定期合約累計; 總造價
  s54:
    en: Objections Board; who hears levy disputes
    zh: 處理反對事宜委員會; 審理徵款爭議
  s55:
    en: object to levy; 21 days; dispute assessment; grounds; levy calculated wrongly; written objection deadline; supporting documents
    zh: 反對徵款; 21天; 不服評估; 理由; 徵款計錯; 書面異議期限; 附證明文件
  s56:
    en: decision on levy objection; 28 days; reduce or cancel
    zh: 反對徵款的決定; 28天; 減少或取消
  s57:
    en: levy appeal; District Court; 30 days; objection rejected; pay before appeal; deadline
    zh: 徵款上訴; 區域法院; 30天; 反對失敗點算; 須先繳款; 上訴期限
  s59:
    en: give CIC project information; amounts paid; duty of employer and contractor
    zh: 向議會提供工程資料; 付款金額; 聘用人承建商責任
  s60:
    en: produce contract documents to CIC; levy audit
    zh: 向議會出示合約文件; 徵款查帳
  s61:
    en: levy information confidential; disclosure limits
    zh: 徵款資料保密; 披露限制
  s65:
    en: certificate of unpaid levy; evidence
    zh: 欠繳徵款證明書; 證據
  s66:
    en: appoint authorized person for levy; no AP on project; employer notifies CIC
    zh: 為徵款委任獲授權人; 沒有認可人士; 聘用人通知議會
  s67:
    en: levy evasion; false documents; understating value; penalty; dodging levy; fake contract sum; fraud
    zh: 逃避徵款; 虛假文件; 報細數; 罰則; 瞞報工程造價; 欺詐; 假紀錄
  s70:
    en: change of levy rate; tender submitted before change; old rate applies
    zh: 修訂徵款率; 修訂前投標; 沿用舊率
  sch1:
    en: meaning of construction operations; leviable works
    zh: 建造工程定義; 須繳徵款工程
  sch1_s1:
    en: works subject to levy; building and street works; repair and demolition; E&M installation; painting
    zh: 徵款涵蓋工程; 建築及街道工程; 維修拆卸; 機電安裝; 油漆
  sch1_s2:
    en: works not subject to levy; design and consultancy; plant manufacture
    zh: 毋須徵款工作; 設計顧問; 機械製造
  sch1_s3:
    en: meaning of extra low voltage; land includes seabed
    zh: 特低壓定義; 土地包括海床
  sch2:
    en: bodies nominating CIC members; trade associations; institutes and unions
    zh: 提名議會成員團體; 商會; 學會工會
  sch5:
    en: CIC levy rate; 0.5%; threshold $3 million; how much levy; levy percentage; minimum project value; calculate levy
    zh: 徵款率; 百分之0.5; 門檻300萬; 徵款幾多錢; 徵費比例; 工程幾大先要交; 千分之五; 三百萬
