chapter:
  en: Town Planning Ordinance; TPO; Town Planning Board TPB; zoning; outline zoning plan OZP
  zh: 城市規劃條例; 城規會; 規劃署; 分區計劃大綱圖; 土地用途
provisions:
  s1A:
    en: meaning of development; meaning of unauthorized development; meaning of existing use; material change of land use
    zh: 發展定義; 違例發展定義; 現有用途定義; 土地用途實質改變
  s2:
    en: who sits on Town Planning Board; planning committees; quorum
    zh: 城規會組成; 規劃小組委員會; 法定人數
  s2C:
    en: are TPB meetings public; closed deliberation
    zh: 城規會會議公開; 旁聽; 閉門商議
  s3:
    en: what Town Planning Board does; prepares draft plans
    zh: 城規會職能; 擬備草圖
  s4:
    en: land use zones; green belt; GIC; village type development; no compensation for zoning; resumption
    zh: 土地用途地帶; 綠化地帶; 政府機構社區; 鄉村式發展; 劃地帶不獲補償; 收地
  s4A:
    en: comprehensive development area CDA; master layout plan MLP; whole-site scheme approval; build in CDA zone
    zh: 綜合發展區; 總綱發展藍圖; 綜合發展區起樓要許可; 總體規劃方案; 存放土地註冊處
  s5:
    en: draft OZP exhibition; gazetted for 2 months; how long is new zoning plan on display; newspaper notice
    zh: 草圖展示; 刊憲兩個月; 公眾查閱; 規劃公示期; 大綱圖喺邊度睇
  s6:
    en: object to draft zoning plan; make representation; 2 month deadline; oppose rezoning; who can submit views; compensation reasons ignored
    zh: 反對草圖; 提出申述; 兩個月期限; 對規劃提意見; 任何人可申述; 逾期無效; 收地賠償理由不受理
  s6B:
    en: representation hearing; attend TPB meeting; send a representative; right to speak; absent from hearing
    zh: 申述聆聽會; 出席城規會; 授權代表; 親身發言; 缺席點算
  s6C:
    en: proposed amendments published after hearing
    zh: 聆聽後建議修訂; 供公眾查閱
  s6D:
    en: further representation; 3 weeks
    zh: 進一步申述; 三星期內
  s6E:
    en: withdraw representation
    zh: 撤回申述; 取消反對
  s6F:
    en: TPB considers further representations
    zh: 考慮進一步申述; 決定是否修訂
  s6G:
    en: no further representation received; amendment adopted
    zh: 沒有進一步申述; 採納修訂
  s6H:
    en: effect of amendment on draft plan
    zh: 修訂成為草圖一部分; 效力
  s7:
    en: TPB amends draft plan; re-exhibition
    zh: 城規會修訂草圖; 再展示
  s8:
    en: deadline to submit draft plan to ExCo
    zh: 草圖呈交行政會議期限
  s9:
    en: ExCo approves or refuses OZP; partial approval
    zh: 行政會議核准草圖; 拒絕或部分核准
  s9D:
    en: inspect or buy approved OZP
    zh: 查閱核准圖; 購買大綱圖
  s10:
    en: draft plan refused; new draft
    zh: 草圖不獲核准; 重新擬備
  s11:
    en: approved plan at Land Registry; free inspection
    zh: 核准圖存放土地註冊處; 免費查閱
  s12:
    en: revoke or replace approved OZP; referred back for amendment
    zh: 撤銷或取代核准圖; 發還修訂
  s12A:
    en: rezoning application; section 12A; change the zoning; who may apply; owner consent; farmland to residential; amend OZP; upzoning
    zh: 改劃申請; 改變土地用途地帶; 第12A條申請; 合資格申請人; 業主同意; 農地轉住宅地帶; 修改大綱圖; 調整用地性質
  s13:
    en: approved plans guide government departments
    zh: 核准圖作為政府部門準則
  s13A:
    en: road and railway schemes deemed approved; no planning permission
    zh: 道路鐵路方案當作核准; 毋須規劃許可
  s14:
    en: planning application fees; regulation power
    zh: 規劃申請費用; 訂立規例
  s16:
    en: planning permission; section 16 application; Column 2 use; minor relaxation; notify land owner; public comments; decision within 2 months; approval conditions; apply to Town Planning Board; use not always permitted; how long for planning approval
    zh: 規劃許可; 第16條申請; 入城規會; 第二欄用途; 略為放寬限制; 通知業主; 公眾意見; 兩個月內審議; 規劃申請要幾耐; 用途要城規會批; 規劃審批
  s16A:
    en: amend approved planning scheme; Class A and Class B amendments; extension of time; small change after planning approval; do I need a new application
    zh: 修訂規劃許可; A類B類修訂; 延長期限; 批咗之後改方案; 輕微改動使唔使再申請; 兩個月內考慮
  s17:
    en: review of rejected planning application; 21 days; section 17 review; TPB said no; ask to reconsider; heard within 3 months
    zh: 規劃申請被拒覆核; 21日內; 第17條覆核; 城規會唔批點算; 書面列明理由; 三個月內聆訊
  s17A:
    en: Town Planning Appeal Board membership
    zh: 城市規劃上訴委員會組成
  s17B:
    en: town planning appeal; 60 days after review; review failed; Appeal Board deadline
    zh: 城市規劃上訴; 覆核失敗後60日; 覆核都輸咗; 向上訴委員會交通知; 上訴期限
  s17C:
    en: ignoring planning appeal summons; fine
    zh: 不理規劃上訴傳票; 罰款
  s20:
    en: development permission area DPA plan; rural New Territories; valid 3 years
    zh: 發展審批地區圖; 新界鄉郊; 三年有效
  s21:
    en: unauthorized development offence; illegal land or pond filling; open storage on farmland; $500,000 fine; container yard without permission; dumping on fields; repeat $1 million
    zh: 違例發展罪行; 非法填土填塘; 農地露天貯物; 棕地; 罰款五十萬; 農地做貨櫃場停車場; 倒泥填魚塘; 違法用地; 再犯一百萬
  s21A:
    en: regulated area designation; conservation enforcement
    zh: 受規管地區; 指定保育範圍執管
  s21C:
    en: inspect regulated area plan
    zh: 查閱受規管地區圖則
  s21D:
    en: when regulated area takes effect
    zh: 受規管地區生效日期
  s21F:
    en: unauthorized development in regulated area; penalty; land filling in protected countryside; $500,000 first offence
    zh: 受規管地區違例發展; 罰則; 保育地倒泥; 首次五十萬再犯一百萬
  s22:
    en: Planning Department entry and inspection; notice to give information
    zh: 規劃署入內視察; 要求提供資料
  s23:
    en: enforcement notice; stop notice; reinstatement notice; restore filled land; penalty for non-compliance; landowner defence; letter from Planning Department; remove fill and regrass; deadline to discontinue
    zh: 強制執行通知書; 停止發展通知書; 恢復原狀通知書; 還原農地; 不遵從罰款; 地主免責辯護; 收到規劃署信; 限期停止違例用途; 土地復原
  s24:
    en: review of reinstatement notice; 30 days
    zh: 覆核恢復原狀通知書; 30日內向發展局局長申請
  s24A:
    en: aerial photos as evidence of land use
    zh: 航空照片作證據; 航拍圖
  s26:
    en: interim development permission area
    zh: 中期發展審批地區
  s27:
    en: copies of planning application documents
    zh: 索取規劃申請文件副本
